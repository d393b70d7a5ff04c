.run-screen {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-height: 100dvh;
  padding: 1rem;
}
.run-screen main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.75rem;
  min-height: 0;
}
.is-disconnected .view {
  filter: grayscale(1);
}

header {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}
header .segments {
  order: 1;
}
.title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;
}
.actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.action {
  flex: 0 1 3.75rem;
  flex-direction: column;
  gap: 0.2rem;
  min-width: 2.75rem;
  font-size: 0.6875rem;
  font-weight: 500;
}
.action .icon {
  font-size: 1.05rem;
}

.play,
.run-label {
  margin-right: auto;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.play {
  position: relative;
  flex: 0 1 8rem;
  border-radius: 2rem;
  background: var(--accent);
  color: var(--onAccent);
}
.play button {
  display: flex;
  width: 100%;
  min-height: 2.875rem;
  padding-right: 3.6rem;
  border-radius: inherit;
}
.play-text {
  position: absolute;
  inset: 0 0 0 1.6rem;
  display: grid;
  place-items: center;
  pointer-events: none;
}
.play svg {
  width: 1.1em;
  fill: currentColor;
}
.play:is([data-state='running'], [data-state='countdown']) {
  background: var(--danger);
}
.play[data-state='finished'] {
  background: var(--fill);
  color: var(--text);
}
.play[data-state='finished'] svg {
  fill: none;
}
.run-label[data-state='running'] {
  color: var(--danger);
}

.banner {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  border-radius: 1rem;
  background: var(--warningTint);
}
.banner > .icon {
  color: var(--warning);
}
.banner p {
  flex: 1;
}
.banner strong {
  display: block;
  font-weight: 600;
}

.countdown {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  width: 50vmin;
  height: 50vmin;
  margin: auto;
  border: 1vmin solid var(--accent);
  border-radius: 50%;
  background: var(--card);
  box-shadow: 0 0 0 100vmax #0006;
  font-size: 26vmin;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  pointer-events: none;
}

.centered-screen {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 1rem;
}
.card.code-form {
  gap: 0.75rem;
  width: min(100%, 26rem);
  padding: 2rem 1.5rem 1.5rem;
}
.code-form h1 {
  font-size: 1.5rem;
}
.code-form label {
  margin: 0.5rem 0 -0.25rem;
  font-weight: 600;
}
.emblem {
  align-self: start;
  display: flex;
  padding: 0.75rem;
  border-radius: 0.75rem;
  background: var(--accentTint);
  color: var(--accent);
  font-size: 1.25rem;
}
.code-input {
  width: 100%;
  min-height: 3.5rem;
  border-radius: 0.75rem;
  background: var(--fill);
  font-size: 1.5rem;
  letter-spacing: 0.4em;
  text-align: center;
  /* The class can see this screen. A password field would make the browser offer to save the code. */
  -webkit-text-security: disc;
}
.code-input[aria-invalid='true'] {
  outline: 0.125rem solid var(--danger);
  outline-offset: 0;
}

dialog {
  width: 26rem;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 1.5rem;
  background: var(--card);
  color: inherit;
}
dialog::backdrop {
  background: #000a;
}
dialog h2 {
  font-size: 1.3125rem;
  font-weight: 700;
}
.dialog-content {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  padding: 1.5rem;
}
.dialog-actions {
  display: flex;
  gap: 0.75rem;
  margin-top: 0.5rem;
}
.export-choice {
  justify-content: space-between;
}
.export-choice span {
  font-size: 0.875rem;
  font-weight: 400;
}
.share-dialog {
  width: 36rem;
}
.share-dialog .dialog-content > svg {
  align-self: center;
  width: min(100%, 56vh);
}
.share-dialog p {
  text-align: center;
}
.address {
  font-size: min(2.125rem, 5.2vw);
  font-weight: 700;
}
.address span {
  color: var(--accent);
}

@media (min-width: 900px) {
  .run-screen {
    gap: 1.5rem;
    height: 100dvh;
    min-height: 30rem;
    padding: 2rem 2rem 1.75rem;
  }
  header {
    flex-flow: row wrap;
    align-items: center;
    justify-content: end;
    gap: 1rem;
  }
  header .segments {
    order: 0;
  }
  header .segments button {
    padding: 0 1.5rem;
  }
  .title {
    flex: 1 1 16rem;
    gap: 0.25rem 1rem;
  }
  .action {
    width: 3.75rem;
  }
  .play {
    width: 8rem;
  }
  .play,
  .run-label {
    margin-right: 0.75rem;
  }
}
