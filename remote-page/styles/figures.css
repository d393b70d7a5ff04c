.figure .card-header {
  flex-wrap: wrap;
}
.stage {
  position: relative;
  flex: 1;
  min-height: 13rem;
  margin-top: 0.5rem;
  border-radius: 0.25rem;
}
.stage > :is(.plot, svg, .scroller) {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.stage:has(> svg, > .scroller) {
  min-height: 18rem;
}
.drawing svg {
  stroke-linecap: round;
  stroke-linejoin: round;
  text-anchor: middle;
}

/* The font size sets the scale of the whole plot. */
.plot {
  overflow: hidden;
  font-size: 0.75rem;
}
.plot .u-select {
  background: var(--accentTint);
}
.plot .u-hz .u-cursor-x {
  border-right: 1px solid var(--secondaryText);
}
.plot-hint {
  position: absolute;
  top: 45%;
  left: 50%;
  padding: 0.25rem 0.75rem;
  translate: -50% -50%;
  background: var(--card);
  color: var(--secondaryText);
  text-align: center;
  pointer-events: none;
}
.axis-name {
  color: var(--secondaryText);
  font-size: 0.875rem;
  text-align: center;
}

.legend {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.9em;
  order: 1;
  margin-top: 0.25rem;
  color: var(--secondaryText);
  font-size: 0.8125rem;
}
.legend-entry svg {
  width: 0.75em;
  margin-right: 0.4em;
}
.color-scale {
  width: 7em;
  height: 0.5em;
  border-radius: 1em;
}
.tooltip {
  position: absolute;
  top: 0.5rem;
  right: 0.5rem;
  max-width: 48%;
  padding: 0.5rem 0.75rem;
  border-radius: 0.5rem;
  background: var(--fill);
  font-variant-numeric: tabular-nums;
  pointer-events: none;
}
.tooltip.is-left {
  right: auto;
  left: 3.5rem;
}
.tooltip div {
  display: flex;
  justify-content: space-between;
  gap: 1em;
}
.tooltip .legend-entry {
  color: var(--secondaryText);
}

.scroller {
  overflow: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  text-align: right;
  overflow-wrap: normal;
}
th,
td {
  padding: 0.45em 0.6em;
}
th {
  position: sticky;
  top: 0;
  background: var(--card);
  font-weight: 600;
}
td {
  border-top: 1px solid var(--line);
}
tr > :first-child {
  padding-left: 0;
  color: var(--secondaryText);
  text-align: left;
}

@media (min-width: 900px) {
  .figure {
    flex: 1 0 auto;
  }
  .figure .stage {
    min-height: 6.5rem;
  }
  .figure .stage:has(> svg) {
    min-height: 14rem;
  }
  .plot {
    font-size: 0.9375rem;
  }
  .figure:is(:only-child, .is-expanded) .plot {
    font-size: 1.125rem;
  }
  .legend {
    flex-basis: auto;
    order: 0;
    margin: 0 0.75rem;
    font-size: 1rem;
  }
  table {
    font-size: 1.125rem;
  }
}
