import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import type { RunSummary } from '@/storage/runs/runSummary';
import { SaveRunSheet } from '../savedRuns/SaveRunSheet';
import { useRunStore } from '../savedRuns/useRunStore';
import { ReanalysisBanner } from './ReanalysisBanner';
import type { Reanalysis } from './useReanalysis';

interface ReanalysisPanelProps {
  reanalysis: Reanalysis;
  /** Of the saved run. */
  summary: RunSummary;
}

/** The state of a re-analysis, and the saving of its outcome as a new run. */
export function ReanalysisPanel({ reanalysis, summary }: ReanalysisPanelProps): ReactElement {
  const store = useRunStore();
  const { clock } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const controller = reanalysis.outcome?.controller;
  return (
    <>
      <ReanalysisBanner reanalysis={reanalysis} onSave={() => setIsSaving(true)} />
      {isSaving && controller && (
        <SaveRunSheet
          experimentTitle={controller.run.experiment.title}
          saveRun={async (labels, options) => {
            await controller.waitForAnalysis();
            return store.saveRun(
              controller.run,
              { ...labels, startedAt: summary.startedAt ?? clock.getDate() },
              options,
            );
          }}
          onSaved={(runId) => {
            setIsSaving(false);
            router.replace(`/run/${runId}`);
          }}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}
