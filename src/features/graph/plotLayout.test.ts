import { getXTicksWithUnit, layoutPlot } from './plotLayout';

function getXLabels(domain, xUnit, width = 326, isLog = false) {
  const axes = { xAxis: { domain, isLog }, yAxis: { domain: [0, 1], isLog: false }, xUnit };
  const layout = layoutPlot(axes, { width, height: 160, fontScale: 1 });
  return getXTicksWithUnit(layout).map(({ label }) => label);
}

it.each([
  [[0, 3000], 'Hz', ['0', '1', '2', '3 kHz']],
  [[0, 100], 'Hz', ['0', '20', '40', '60', '80', '100 Hz']],
  [[0, 0.004], 's', ['0', '1', '2', '3', '4 ms']],
  [[0, 8], 's', ['0', '2', '4', '6', '8 s']],
  [[0, 200], '°', ['0', '50', '100', '150', '200°']],
])('labels the x domain %j in %s', (domain, unit, expected) => {
  expect(getXLabels(domain, unit)).toEqual(expected);
});

it('uses fewer x ticks where their labels would touch', () => {
  expect(getXLabels([0, 100], 'Hz', 200)).toEqual(['0', '50', '100 Hz']);
});

it('keeps Hz on a logarithmic axis', () => {
  expect(getXLabels([20, 3000], 'Hz', 200, true)).toEqual(['100', '1000 Hz']);
});
