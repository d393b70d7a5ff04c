import * as fc from 'fast-check';
import { INITIAL_RUN_STATE, reduceRunState } from './runState';

const ALLOWED_TRANSITIONS = {
  idle: ['idle', 'countdown', 'running'],
  countdown: ['countdown', 'running', 'idle'],
  running: ['running', 'paused', 'finished'],
  paused: ['paused', 'running'],
  finished: ['finished'],
};

const eventsArbitrary = fc.array(
  fc.constantFrom(
    { type: 'start', hasDelay: true },
    { type: 'start', hasDelay: false },
    { type: 'countdownEnd' },
    { type: 'pause', problem: null },
    { type: 'pause', problem: { type: 'background' } },
    { type: 'finish', problem: null },
    { type: 'dismissProblem' },
  ),
);

it('makes only the specified transitions', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      events.reduce((state, event) => {
        const next = reduceRunState(state, event);
        expect(ALLOWED_TRANSITIONS[state.status]).toContain(next.status);
        return next;
      }, INITIAL_RUN_STATE);
    }),
  );
});

it('returns to idle from any state on clear', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const actual = [...events, { type: 'clear' }].reduce(reduceRunState, INITIAL_RUN_STATE);
      expect(actual).toEqual({ status: 'idle', problem: null });
    }),
  );
});

it('resumes a paused run without a countdown', () => {
  const actual = reduceRunState(
    { status: 'paused', problem: null },
    { type: 'start', hasDelay: true },
  );

  expect(actual.status).toBe('running');
});
