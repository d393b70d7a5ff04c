import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { createDraft, type Draft } from '@/core/editor/draft';
import { getRunnablePart } from '@/core/editor/getRunnablePart';
import { RunSession } from '@/core/session/RunSession';
import { useServices } from '@/services/ServicesContext';

/** A change restarts the sensors, so the preview waits for a pause in the typing. */
const DEBOUNCE_SECONDS = 0.3;

export interface LivePreview {
  /** `null` while no part of the draft can run. */
  session: RunSession | null;
  isLive: boolean;
  setIsLive(isLive: boolean): void;
}

/** Runs the valid part of `draft`, in a new session after each change. */
export function useLivePreview(draft: Draft): LivePreview {
  const services = useServices();
  const isFocused = useIsFocused();
  const [isLive, setIsLive] = useState(false);
  const { inputs, audioOutput, buffers, steps, views } = draft;
  const measurement = useMemo(
    () => ({ ...createDraft('preview'), inputs, audioOutput, buffers, steps, views }),
    [inputs, audioOutput, buffers, steps, views],
  );
  const [settledMeasurement, setSettledMeasurement] = useState(measurement);
  const session = useMemo(() => {
    const experiment = getRunnablePart(settledMeasurement);
    return experiment && new RunSession(experiment, services);
  }, [settledMeasurement, services]);

  useEffect(
    () => services.clock.setTimeout(() => setSettledMeasurement(measurement), DEBOUNCE_SECONDS),
    [measurement, services],
  );
  useEffect(() => () => session?.dispose(), [session]);
  useEffect(() => {
    if (!session || !isLive || !isFocused) return;
    session.clear();
    void session.play();
    const unsubscribe = session.subscribe(() => {
      if (session.state.problem) setIsLive(false);
    });
    return () => {
      unsubscribe();
      session.pause(session.state.problem);
    };
  }, [session, isLive, isFocused]);

  return { session, isLive, setIsLive };
}
