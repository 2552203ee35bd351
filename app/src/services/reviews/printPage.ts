import { printAsync } from 'expo-print';

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // An iPhone reports a dismissed print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
