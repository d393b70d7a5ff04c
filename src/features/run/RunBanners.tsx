import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useSyncExternalStore } from 'react';
import type { PermissionKind } from '@/core/experiment/inputKinds';
import { describeProblem } from '@/core/session/describeProblem';
import type { RunSession } from '@/core/session/RunSession';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { TextButton } from '@/ui/TextButton';
import { useRunState } from './useRunSession';

const PERMISSION_ICONS: Record<PermissionKind, LucideIcon> = {
  camera: Camera,
  microphone: Mic,
  location: MapPin,
  motion: Gauge,
};

/** Says why a run did not start, why it stopped, or what it is waiting for. */
export function RunBanners({ session }: { session: RunSession }): ReactElement | null {
  const { system } = useServices();
  const { status, problem } = useRunState(session);
  const lacksFix = useSyncExternalStore(session.subscribe, () =>
    session.run.experiment.inputs.some(
      ({ id, kind }) => kind === 'location' && !session.run.inputStatistics.get(id)?.sampleCount,
    ),
  );

  if (problem?.type === 'permissionDenied') {
    return (
      <Banner icon={PERMISSION_ICONS[problem.permission]} {...describeProblem(problem)}>
        <TextButton label="Open settings" onPress={system.openSettings} />
      </Banner>
    );
  }
  if (problem) {
    return (
      <Banner
        icon={problem.type === 'servicesOff' ? MapPin : TriangleAlert}
        onDismiss={() => session.dismissProblem()}
        {...describeProblem(problem)}
      />
    );
  }
  if (status === 'finished') {
    return (
      <Banner
        icon={CircleCheck}
        tone="success"
        title="Timed run finished"
        message="Save or export it, then press Clear to measure again."
      />
    );
  }
  if (status === 'running' && lacksFix) {
    return (
      <Banner
        icon={Satellite}
        tone="accent"
        title="Waiting for a fix"
        message="Go outside, away from tall buildings. Finding the satellites can take a minute."
      />
    );
  }
  return null;
}
