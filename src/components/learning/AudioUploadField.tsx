import { useField } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../i18n';
import { useMediaUpload } from '../../queries/media/useMediaUpload';
import { Button } from '../Button';
import { FieldFrame, type FieldLabelProps } from '../form/FieldFrame';
import { useFormField } from '../form/useFormField';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { AudioControls } from './AudioControls';

interface AudioUploadFieldProps extends FieldLabelProps {
  /** The path of a media key, which is empty while there is no clip. */
  name: string;
}

/** Uploads a picked clip at once, so that the editor can listen to it before saving. */
export function AudioUploadField({ name, ...frameProps }: AudioUploadFieldProps): ReactElement {
  const { t } = useTranslation();
  const { audioFilePicker } = useServices();
  const { value: audioKey, error, setValue } = useFormField<string | null | undefined>(name);
  const { uploadFile, progress } = useMediaUpload('audio');
  const [uploadError, setUploadError] = useState<string>();
  const isUploadingRef = useRef(false);
  // A save during an upload would store the previous clip and lose the picked one.
  const [, { error: pendingUploadError }] = useField({
    name,
    validate: () => (isUploadingRef.current ? t('learning.audio.waitForUpload') : undefined),
  });

  async function uploadClip(): Promise<void> {
    setUploadError(undefined);
    try {
      const file = await audioFilePicker.pickAudioFile();
      if (!file) return;
      isUploadingRef.current = true;
      const uploadedKey = await uploadFile(file).finally(() => {
        isUploadingRef.current = false;
      });
      setValue(uploadedKey);
    } catch (failure) {
      setUploadError(getErrorMessage(failure));
    }
  }

  return (
    <FieldFrame
      hint={t('learning.audio.uploadHint')}
      {...frameProps}
      error={uploadError ?? pendingUploadError ?? error}
    >
      {!!audioKey && <AudioControls audioKey={audioKey} />}
      {progress !== null && (
        <ProgressBar progress={progress} accessibilityLabel={t('learning.audio.uploading')} />
      )}
      <Row>
        <Button
          flex
          variant="tonal"
          icon="tray-arrow-up"
          label={t(audioKey ? 'learning.audio.replace' : 'learning.audio.upload')}
          isLoading={progress !== null}
          onPress={uploadClip}
        />
        {!!audioKey && frameProps.isOptional && (
          <Button variant="secondary" label={t('common.remove')} onPress={() => setValue('')} />
        )}
      </Row>
    </FieldFrame>
  );
}
