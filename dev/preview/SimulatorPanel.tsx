import type { ReactElement } from 'react';
import { INPUT_KINDS } from '@/core/experiment/inputKinds';
import type { Scene } from '../simulation/Scene';
import { findSceneForExperiment, SCENES } from '../simulation/scenes';
import { PERMISSION_KINDS, type Simulator } from '../simulation/Simulator';
import { createFaultSwitches } from './createFaultSwitches';

const PANEL_CSS = `
  .simulator { font: 12px Inter_500Medium, sans-serif; color: light-dark(#5C6472, #9AA3B4);
    background: light-dark(#F3F4F7, #0B0D12); color-scheme: light dark; }
  .simulator summary { height: 24px; line-height: 24px; text-align: center; cursor: pointer; }
  .simulator form { display: grid; gap: 12px; padding: 8px 16px 16px; max-height: 60vh; overflow: auto; }
  .simulator fieldset { display: flex; flex-wrap: wrap; gap: 6px 12px; margin: 0;
    border: 1px solid light-dark(#E2E5EB, #272B37); border-radius: 8px; }`;

/** Picks the scene that suits the experiment in the address bar. */
export function chooseSceneForPage(): Scene | undefined {
  const duplicatedId = new URLSearchParams(location.search).get('duplicate');
  return findSceneForExperiment(duplicatedId ?? location.pathname.split('/').pop() ?? '');
}

/** The "Simulated sensors" marker, which opens to switch scenes and faults. */
export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  function changeSet<Item>(set: Set<Item>, item: Item, isMember: boolean): void {
    if (isMember) set.add(item);
    else set.delete(item);
    // The app checks its sensors and permissions again when it returns to the foreground.
    simulator.appState.setInBackground(false);
  }

  function renderSet<Item extends string>(
    legend: string,
    items: readonly Item[],
    set: Set<Item>,
  ): ReactElement {
    return (
      <fieldset>
        <legend>{legend}</legend>
        {items.map((item) => (
          <label key={item}>
            <input
              type="checkbox"
              onChange={(event) => changeSet(set, item, event.target.checked)}
            />
            {item}
          </label>
        ))}
      </fieldset>
    );
  }

  return (
    <details className="simulator">
      <summary>Simulated sensors</summary>
      <style>{PANEL_CSS}</style>
      <form>
        <label>
          Scene, from the next Play{' '}
          <select onChange={(event) => selectScene(simulator, event.target.value)}>
            <option value="">The one that suits the experiment</option>
            {SCENES.map(({ id, title }) => (
              <option key={id} value={id}>
                {title}
              </option>
            ))}
          </select>
        </label>
        {renderSet('Missing sensors', INPUT_KINDS, simulator.missingKinds)}
        {renderSet('Silent sensors', INPUT_KINDS, simulator.silentKinds)}
        {renderSet('Denied permissions', PERMISSION_KINDS, simulator.deniedPermissions)}
        <fieldset>
          <legend>Faults</legend>
          {createFaultSwitches(simulator).map(({ label, setEnabled }) => (
            <label key={label}>
              <input type="checkbox" onChange={(event) => setEnabled(event.target.checked)} />
              {label}
            </label>
          ))}
        </fieldset>
      </form>
    </details>
  );
}

function selectScene(simulator: Simulator, sceneId: string): void {
  const scene = SCENES.find(({ id }) => id === sceneId);
  simulator.chooseScene = scene ? () => scene : chooseSceneForPage;
}
