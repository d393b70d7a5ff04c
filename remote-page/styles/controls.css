button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button,
select,
[type='range'],
[type='checkbox'] {
  min-height: 2.75rem;
  cursor: pointer;
}
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border-radius: 0.75rem;
}
button:enabled:hover {
  box-shadow: inset 0 0 0 4rem var(--textTint);
}
button:enabled:active {
  transform: scale(0.96);
}
:disabled {
  cursor: default;
}
.button:disabled,
.icon-button:disabled {
  opacity: 0.45;
}

.button {
  width: 100%;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  background: var(--fill);
  font-weight: 600;
}
.primary {
  background: var(--accent);
  color: var(--onAccent);
}
.destructive {
  background: var(--danger);
  color: var(--onAccent);
}
.icon-button {
  flex: none;
  width: 2.75rem;
  color: var(--secondaryText);
  font-size: 0.9rem;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  border-radius: 0.75rem;
  background: var(--fill);
}
.segments button {
  flex: 1 0 auto;
  max-width: 100%;
  padding: 0 0.4rem;
  border: 0.1875rem solid transparent;
  color: var(--secondaryText);
  font-size: 0.875rem;
  font-weight: 600;
}
.segments [aria-pressed='true'] {
  background: var(--raisedFill) padding-box;
  color: var(--text);
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.field,
select {
  padding: 0 0.75rem;
  border-radius: 0.5rem;
  background: var(--fill);
  font-weight: 600;
}
select {
  max-width: 60%;
  border-right: 0.5rem solid transparent;
}
.field {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.3em;
  min-height: 2.75rem;
}
.field input {
  outline: 0;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.field:focus-within {
  outline: 0.125rem solid var(--accent);
}

[type='range'] {
  --filled: calc(0.75rem + var(--position, 0) * (100% - 1.5rem));
  width: 100%;
  appearance: none;
  background: linear-gradient(to right, var(--accent) var(--filled), var(--fill) 0) center / 100%
    0.3rem no-repeat;
}
[type='range']::-webkit-slider-thumb {
  width: 1.5rem;
  height: 1.5rem;
  appearance: none;
  border-radius: 50%;
  background: var(--thumb);
}
[type='range']::-moz-range-thumb {
  width: 1.5rem;
  height: 1.5rem;
  border: 0;
  border-radius: 50%;
  background: var(--thumb);
}
:root {
  --thumb: var(--accent);
}
:root[data-theme='dark'] {
  --thumb: var(--text);
}
[type='range']:disabled {
  --thumb: var(--secondaryText);
}

.control-row:has([type='checkbox']) {
  min-height: 2.75rem;
}
[type='checkbox'] {
  flex: none;
  width: 3.125rem;
  min-height: 1.875rem;
  padding: 0.125rem;
  appearance: none;
  border-radius: 1rem;
  background: #8b93a280;
}
[type='checkbox']::before {
  content: '';
  display: block;
  width: 1.625rem;
  height: 1.625rem;
  border-radius: 50%;
  background: #fff;
}
[type='checkbox']:checked {
  background: var(--series2);
}
[type='checkbox']:checked::before {
  margin-left: auto;
}
[type='checkbox']:disabled {
  opacity: 0.5;
}
