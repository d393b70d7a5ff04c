import { runReplay } from './runReplay';

void runReplay(process.argv.slice(2), console).then((exitStatus) => {
  process.exitCode = exitStatus;
});
