import type { Clock } from '../../common/Clock';
import { getElementLabel, getOptionValues } from '../../display/readouts';
import { isControlType, type ViewElement } from '../../experiment/elementSchema';
import { parseConstant } from '../../experiment/operands';
import { listElements } from '../../experiment/views';
import { describeProblem } from '../../session/describeProblem';
import type { RunSession } from '../../session/RunSession';
import { isActive } from '../../session/runState';
import type { HttpRequest } from '../http/messages';
import type { CommandResult } from '../protocol';

/** How long `start` waits for the hardware, or for a permission dialog on the phone. */
export const START_TIMEOUT_SECONDS = 5;

export interface CommandContext {
  session: RunSession;
  clock: Clock;
  /** `false` while the app is in the background or shows another screen. */
  isExperimentVisible(): boolean;
}

const SUCCESS: CommandResult = { result: true };

/** `/control?cmd=…`. Refusals that the page can meet are in the user's words. */
export async function runCommand(
  context: CommandContext,
  { parameters }: HttpRequest,
): Promise<CommandResult> {
  const { session } = context;
  const command = parameters.get('cmd') ?? '';
  switch (command) {
    case 'start':
      return startRun(context);
    case 'stop':
      session.pause(session.state.problem);
      return SUCCESS;
    case 'clear':
      session.clear();
      return SUCCESS;
    case 'set':
      return setParameter(session, parameters.get('buffer') ?? '', parameters.get('value') ?? '');
    case 'trigger':
      return pressButton(session, parameters.get('element') ?? '', parameters.get('view'));
    default:
      return createRefusal(`cmd must be start, stop, clear, set or trigger, received "${command}"`);
  }
}

async function startRun(context: CommandContext): Promise<CommandResult> {
  const { session, clock } = context;
  if (!context.isExperimentVisible()) {
    return createRefusal(
      'The phone is not showing the experiment. Open it there, then press Play.',
    );
  }
  await new Promise<void>((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(resolve, START_TIMEOUT_SECONDS);
    session.play().then(resolve, reject).finally(cancelTimeout);
  });

  const { status, problem } = session.state;
  if (isActive(status)) return SUCCESS;
  if (problem) {
    const { title, message } = describeProblem(problem);
    return createRefusal(`${title}. ${message}`);
  }
  if (status === 'finished') {
    return createRefusal('This run has finished. Press Clear to measure again.');
  }
  return createRefusal('The phone has not started yet. It may be asking for a permission.');
}

function setParameter(session: RunSession, bufferId: string, valueText: string): CommandResult {
  if (!session.run.isControl(bufferId)) {
    return createRefusal(`buffer must name a control's parameter, received "${bufferId}"`);
  }
  const value = parseConstant(valueText.replace(' ', '+'));
  if (value === null || !Number.isFinite(value)) {
    return createRefusal(`value must be a finite number, received "${valueText}"`);
  }
  const controls = listElements(session.run.experiment).filter(
    ({ type, bindings }) => isControlType(type) && bindings[0] === bufferId,
  );
  if (controls.length > 0 && !controls.some((control) => isAllowedValue(control, value))) {
    const label = getElementLabel(controls[0], session.run);
    return createRefusal(`${label} can't be ${value}. ${describeAllowedValues(controls[0])}`);
  }
  session.setParameter(bufferId, value);
  return SUCCESS;
}

/** Element ids are unique only within a view. Without `viewText`, the first match counts. */
async function pressButton(
  session: RunSession,
  elementId: string,
  viewText: string | undefined,
): Promise<CommandResult> {
  const views = session.run.experiment.views.filter(
    (_, index) => viewText === undefined || viewText === String(index),
  );
  const button = listElements({ views }).find(
    ({ type, id }) => type === 'button' && id === elementId,
  );
  if (!button) return createRefusal(`element must name a button, received "${elementId}"`);
  await session.waitForAnalysis();
  if (!session.canPressButton(button.bindings)) {
    return createRefusal('There is no value to keep yet. Measure first.');
  }
  session.pressButton(button.bindings);
  return SUCCESS;
}

function isAllowedValue(control: ViewElement, value: number): boolean {
  if (control.type === 'slider') return value >= control.min && value <= control.max;
  return getChoices(control).includes(value);
}

function describeAllowedValues(control: ViewElement): string {
  if (control.type === 'slider') return `It goes from ${control.min} to ${control.max}.`;
  return `The choices are ${getChoices(control).join(', ')}.`;
}

function getChoices(control: ViewElement): number[] {
  return control.type === 'toggle' ? [0, 1] : getOptionValues(control);
}

function createRefusal(error: string): CommandResult {
  return { result: false, error };
}
