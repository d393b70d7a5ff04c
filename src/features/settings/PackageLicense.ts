export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The package's license file, or an empty string if it ships none. */
  text: string;
}
