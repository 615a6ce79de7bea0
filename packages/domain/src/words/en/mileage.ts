/** Why a payment moved mileage, given the name of what was bought. */
export const mileage = {
  imported: (): string => 'Brought in by an import',
  earned: (passName: string): string => `Earned on ${passName}`,
  spent: (passName: string): string => `Spent on ${passName}`,
  notBought: (passName: string): string => `Returned: ${passName} was not bought`,
  corrected: (passName: string): string => `Corrected with the sale of ${passName}`,
  voided: (passName: string): string => `Taken back for the voided sale of ${passName}`,
  takenBack: (passName: string): string => `Taken back for the refund of ${passName}`,
  returned: (passName: string): string => `Returned with the refund of ${passName}`,
};
