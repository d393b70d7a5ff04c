import type { BufferInfo, ValidationIssue } from './plan';
import type { BufferDefinition, UncheckedExperiment } from './schema';

type Path = ValidationIssue['path'];

export const PARAMETER_INFO = { kind: 'parameter', clockId: null, rateHz: 0 } as const;

/** Collects the buffers' kinds and the errors while an experiment is checked in order. */
export class PlanBuilder {
  readonly issues: ValidationIssue[] = [];
  readonly buffers = new Map<string, BufferInfo>();
  /** Buffers whose writer has an error. Their readers report no follow-up errors. */
  readonly failedBufferIds = new Set<string>();
  private readonly definitions: Map<string, BufferDefinition>;

  constructor(readonly experiment: UncheckedExperiment) {
    this.definitions = new Map(experiment.buffers.map((buffer) => [buffer.id, buffer]));
  }

  addIssue(path: Path, message: string): void {
    this.issues.push({ path, message });
  }

  hasBuffer(bufferId: string): boolean {
    return this.definitions.has(bufferId);
  }

  getName(bufferId: string): string {
    return this.definitions.get(bufferId)?.name || bufferId;
  }

  /** Reports a dangling reference. `subject` names the referrer, such as "Step 2". */
  checkReference(bufferId: string, path: Path, subject: string): boolean {
    if (this.hasBuffer(bufferId)) return true;
    this.addIssue(path, `${subject} uses data that doesn't exist: "${bufferId}".`);
    return false;
  }

  addWriter(
    bufferId: string,
    info: Omit<BufferInfo, 'maxLength'>,
    path: Path,
    subject: string,
  ): void {
    if (!this.checkReference(bufferId, path, subject)) return;
    if (this.buffers.has(bufferId)) {
      const name = this.getName(bufferId);
      this.addIssue(path, `${subject} writes to "${name}", which something else already fills.`);
      return;
    }
    this.buffers.set(bufferId, {
      ...info,
      maxLength: this.definitions.get(bufferId)?.maxLength ?? 0,
    });
  }
}
