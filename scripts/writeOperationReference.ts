import { writeFile } from 'node:fs/promises';
import { formatOperationReference, REFERENCE_PATH } from './formatOperationReference';

void formatOperationReference().then((markdown) => writeFile(REFERENCE_PATH, markdown));
