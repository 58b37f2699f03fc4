export interface Check {
  description: string;
  hasPassed: boolean;
}

/** Prints each of `checks`, and sets exit code 1 when any has failed. */
export function reportChecks(checks: readonly Check[]): void {
  for (const { description, hasPassed } of checks) {
    console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${description}`);
    if (!hasPassed) process.exitCode = 1;
  }
}
