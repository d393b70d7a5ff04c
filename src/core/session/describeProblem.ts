import { formatCount } from '../display/formatNumber';
import { INPUT_KIND_DESCRIPTORS, type PermissionKind } from '../experiment/inputKinds';
import { MAX_BUFFER_LENGTH } from '../experiment/schema';
import type { RunProblem } from './runState';

/** In the user's words. */
export interface ProblemText {
  title: string;
  message: string;
}

const PERMISSION_TEXTS: Record<PermissionKind, ProblemText> = {
  camera: {
    title: 'Camera access is off',
    message: 'This experiment uses the camera to measure light. No picture is stored.',
  },
  microphone: {
    title: 'Microphone access is off',
    message: 'This experiment uses the microphone to measure sound. Nothing is uploaded.',
  },
  location: {
    title: 'Location access is off',
    message: 'This experiment reads your position from satellites. Nothing is uploaded.',
  },
  motion: {
    title: 'Motion & Fitness access is off',
    message: 'The iPhone needs this permission to read its air pressure sensor.',
  },
};

const RESUME_HINT = 'Everything measured so far is kept. Press Play to carry on.';

export function describeProblem(problem: RunProblem): ProblemText {
  if (problem.type === 'permissionDenied') return PERMISSION_TEXTS[problem.permission];
  if (problem.type === 'background') {
    return { title: 'Paused when you left the app', message: RESUME_HINT };
  }
  if (problem.type === 'bufferFull') {
    return {
      title: 'This run is full',
      message: `It stopped at ${formatCount(MAX_BUFFER_LENGTH)} values and kept them all. Save or export it, then press Clear to start again.`,
    };
  }
  const { source } = problem;
  const name = source === 'speaker' ? 'Speaker' : INPUT_KIND_DESCRIPTORS[source].sensorName;
  switch (problem.type) {
    case 'unavailable':
      return {
        title: 'Sensor not available',
        message: `This phone lacks a sensor that the experiment needs: ${name}.`,
      };
    case 'servicesOff':
      return {
        title: 'Location services are off',
        message: "Turn on Location in your phone's settings, then press Play.",
      };
    case 'interrupted':
      return {
        title: 'Paused by a call or another app',
        message: `Connecting or removing headphones also pauses a run. ${RESUME_HINT}`,
      };
    case 'silent':
      return { title: `${name} stopped sending values`, message: RESUME_HINT };
    case 'failed':
      return { title: `${name} stopped working`, message: RESUME_HINT };
  }
}
