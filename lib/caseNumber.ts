export function formatCaseNumber(caseNumber: number): string {
  return String(caseNumber).padStart(2, '0');
}
