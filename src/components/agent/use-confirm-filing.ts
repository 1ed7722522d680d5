import { useMarkFiled } from '@/api/agent-orders';
import type { ComplianceCheck } from '@/api/generated';
import { useConfirmation } from '@/context/confirmation';
import { useSnackbar } from '@/context/snackbar';
import { mergeWarnings } from '@/lib/orders/labels';

interface Filing {
  /** The order's version that the agent saw. */
  version: number;
  warnings: ComplianceCheck[];
  onFiled?: () => void;
}

function describeFiling(warnings: ComplianceCheck[]): string {
  return [
    'Do this once you have sent the application to Companies House. The founder can no longer change or cancel it.',
    ...mergeWarnings(warnings).map(({ title }) => `Warning: ${title}.`),
  ].join('\n\n');
}

/** Marks an order as filed after a confirmation that repeats its open warnings. */
export function useConfirmFiling(orderId: string): {
  confirmFiling: (filing: Filing) => Promise<void>;
  isPending: boolean;
} {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMarkFiled(orderId);

  async function confirmFiling({ version, warnings, onFiled }: Filing): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'paper-plane',
      title: 'Mark as filed?',
      message: describeFiling(warnings),
      confirmLabel: 'Yes, it’s filed',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    mutate(
      { version },
      { onSuccess: onFiled, onError: ({ message }) => showSnackbar({ message }) },
    );
  }

  return { confirmFiling, isPending };
}
