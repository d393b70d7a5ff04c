.view {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.75rem;
  min-height: 0;
}
.column {
  display: contents;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  min-width: 0;
  padding: 1rem;
  border-radius: 1rem;
  background: var(--card);
}
.card-header {
  display: flex;
  align-items: start;
}
.card-header h2 {
  flex: 1;
}
.card-header .icon-button {
  margin-block: calc(0.7 * var(--heading-size) - 1.375rem);
}
.card-header .icon-button:last-child {
  margin-right: -0.75rem;
}
.card.control {
  padding-block: 0.75rem;
}
.note {
  padding: 0 0.25rem;
  color: var(--secondaryText);
  white-space: pre-line;
}
.button-block {
  display: grid;
  gap: 0.5rem;
}
.button-block .status {
  justify-items: center;
  margin-top: 0;
}
.card.camera-note {
  flex-direction: row;
  align-items: center;
  gap: 0.75rem;
  color: var(--secondaryText);
}
.status {
  display: grid;
  justify-items: start;
  gap: 0.5rem;
  margin-top: 0.375rem;
}

.value {
  --max-size: 1.75rem;
  container-type: inline-size;
}
.value.result {
  --max-size: 3.5rem;
}
.value .segments {
  margin-top: 0.5rem;
}
.has-color h2::before {
  content: '';
  display: inline-block;
  width: 0.55em;
  height: 0.55em;
  margin: 0 0.45em 0.06em 0;
  border-radius: 50%;
  background: var(--dot);
}
.readout {
  /* A bold tabular digit of Inter is about 0.62 em wide. */
  --size: min(var(--max-size), 100cqi / (0.62 * max(var(--length, 1), 4)));
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.15em;
  font-size: var(--size);
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
}
.number {
  font-weight: 700;
  letter-spacing: -0.03em;
  white-space: nowrap;
}
.number.is-empty {
  color: var(--secondaryText);
  font-weight: 300;
}
.suffix {
  color: var(--secondaryText);
  font-size: max(0.875rem, 0.34em);
  font-weight: 600;
}
.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}
.tiles .value {
  flex: 1 1 40%;
}

/* An expanded card takes the place of all others. */
.view:has(.is-expanded) :is(.column, .tiles) {
  display: contents;
}
.view:has(.is-expanded) :is(.column, .tiles) > :not(.is-expanded, .tiles) {
  display: none;
}
.view .card.is-expanded {
  flex: 1;
}
.view .value.is-expanded {
  --max-size: 46vh;
}
.value.is-expanded .readout {
  justify-content: center;
  margin-block: auto;
  text-align: center;
}
.value.is-expanded .suffix {
  width: 100%;
  font-size: max(1.25rem, 0.28em);
}
.value.is-expanded .status {
  justify-items: center;
}

@media (min-width: 900px) {
  .view {
    flex-direction: row;
    gap: 1rem;
  }
  .column {
    display: flex;
    flex: 2;
    flex-direction: column;
    gap: 0.75rem;
    min-width: 0;
    overflow-y: auto;
  }
  .column.values {
    flex: 1;
  }
  .column.values:only-child {
    max-width: 60rem;
    margin-inline: auto;
  }
  .card {
    padding: 1.25rem 1.5rem;
  }
  .value {
    --max-size: 3.5rem;
  }
  .value.result {
    --max-size: 6.5rem;
  }
  .tiles .value {
    flex-basis: 14rem;
    padding-block: 1rem;
  }
  .is-dense .value.result {
    --max-size: 5rem;
  }
  .is-dense .card {
    padding: 0.875rem 1.25rem;
  }
  .is-dense .tiles .value:not(.is-expanded) {
    --heading-size: 1rem;
    --max-size: 2.25rem;
    flex-basis: 40%;
  }
}
