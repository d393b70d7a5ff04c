/* The color variables come from src/ui/palette.ts, through scripts/buildRemotePage.ts. */
@import 'uplot/dist/uPlot.min.css';
@import './styles/base.css';
@import './styles/controls.css';
@import './styles/screens.css';
@import './styles/cards.css';
@import './styles/figures.css';
