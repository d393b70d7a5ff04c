import { buildLicenseList } from './buildLicenseList';
import { buildRemotePage } from './buildRemotePage';

// Writes the `*.generated.ts` modules, which are not committed.
void Promise.all([buildRemotePage(), buildLicenseList()]);
