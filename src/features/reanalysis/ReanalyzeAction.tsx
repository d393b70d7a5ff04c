import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { ToolbarButton } from '@/ui/ToolbarButton';
import type { Reanalysis } from './useReanalysis';

/** Starts a re-analysis of the whole run, in which the controls can be corrected. */
export function ReanalyzeAction({ reanalysis }: { reanalysis: Reanalysis }): ReactElement {
  const { outcome, analyzeRange } = reanalysis;
  return (
    <ToolbarButton
      label="Analyse"
      icon={Sigma}
      isActive={outcome !== null}
      disabled={!analyzeRange || outcome !== null}
      onPress={() => analyzeRange?.()}
    />
  );
}
