import { useState, type ReactElement } from 'react';

import { useUploadCertificate } from '@/api/agent-orders';
import type { AgentOrder } from '@/api/generated';
import { TopBar } from '@/components/navigation/top-bar';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { FormField } from '@/components/ui/form-field';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useConfirmation } from '@/context/confirmation';
import { useDeviceServices } from '@/context/device-services';
import { useSnackbar } from '@/context/snackbar';
import { useTemporaryFile } from '@/hooks/use-temporary-file';
import { returnToAgentOrder } from '@/lib/orders/links';

export const CERTIFICATE_FORM_TITLE = 'Upload certificate';

/** An incomplete number is refused before the confirmation, which calls the upload final. */
const COMPANY_NUMBER_LENGTH = 8;
const INCOMPLETE_NUMBER_MESSAGE = 'Enter all 8 characters, as on the certificate.';

export function CertificateForm({ order }: { order: AgentOrder }): ReactElement {
  const { documents } = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const upload = useUploadCertificate(order.id);
  const [file, setFile] = useTemporaryFile();
  const [numberText, setNumberText] = useState('');
  const [isNumberIncomplete, setIsNumberIncomplete] = useState(false);
  const [incorporatedOn, setIncorporatedOn] = useState<string>();
  const companyNumber = numberText.replace(/\s/g, '').toUpperCase();
  const fieldErrors = upload.error?.fieldErrors ?? {};
  const formError = Object.keys(fieldErrors).length === 0 && upload.error;

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await documents.pickPdf();
      if (pickedFile) setFile(pickedFile);
    } catch {
      showSnackbar({ message: 'Couldn’t open that file. Try again.' });
    }
  }

  function changeNumber(text: string): void {
    setNumberText(text);
    setIsNumberIncomplete(false);
    if (fieldErrors.company_number) upload.reset();
  }

  async function confirmUpload(): Promise<void> {
    if (!file) return;
    if (companyNumber.length < COMPANY_NUMBER_LENGTH) return setIsNumberIncomplete(true);
    const isConfirmed = await requestConfirmation({
      icon: 'ribbon',
      title: 'Send the certificate?',
      message: `${order.proposed_name} will be recorded as company number ${companyNumber}. This can’t be undone.`,
      confirmLabel: 'Send certificate',
      cancelLabel: 'Check again',
    });
    if (!isConfirmed) return;
    upload.mutate(
      { file, company_number: companyNumber, incorporated_on: incorporatedOn },
      { onSuccess: () => returnToAgentOrder(order.id) },
    );
  }

  const footer = (
    <>
      {formError && <Banner tone="error" message={formError.message} />}
      <ActionButton
        label="Complete application"
        disabled={!file || companyNumber === '' || !incorporatedOn}
        isLoading={upload.isPending}
        onPress={confirmUpload}
      />
    </>
  );
  return (
    <ScrollScreen header={<TopBar title={CERTIFICATE_FORM_TITLE} />} footer={footer}>
      <AppText role="heading" variant="title">
        {order.proposed_name}
      </AppText>
      <AppText color="textSecondary">
        Check that the certificate shows this name, then copy its number and date.
      </AppText>
      <FieldFrame label="Certificate of incorporation" error={fieldErrors.file}>
        <GroupedList>
          <ListItem
            title={file?.name ?? 'Choose a PDF'}
            detail={file ? 'Tap to choose another' : 'Up to 10 MB'}
            leading={
              file ? (
                <IconTile icon="document-text" tone="success" />
              ) : (
                <IconTile icon="cloud-upload" />
              )
            }
            disabled={upload.isPending}
            onPress={chooseFile}
          />
        </GroupedList>
      </FieldFrame>
      <FormField
        label="Company number"
        hint="8 characters, such as 16904412 or SC812044"
        value={numberText}
        onChangeText={changeNumber}
        error={isNumberIncomplete ? INCOMPLETE_NUMBER_MESSAGE : fieldErrors.company_number}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        label="Date of incorporation"
        value={incorporatedOn}
        onChange={setIncorporatedOn}
        hint="The founder’s filing deadlines count from this date."
        error={fieldErrors.incorporated_on}
      />
    </ScrollScreen>
  );
}
