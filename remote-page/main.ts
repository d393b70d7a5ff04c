document.body.textContent = 'Physics Lab';
