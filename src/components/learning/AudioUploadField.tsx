import type { LocalFile } from '@garaa/domain/media/media';
import { useField } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../api/core/errors';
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

interface UploadFailure {
  error: unknown;
  /** The picked clip, if sending it again can succeed. */
  retryFile: LocalFile | null;
}

/** Uploads a picked clip at once, so that the editor can listen to it before saving. */
export function AudioUploadField({ name, ...frameProps }: AudioUploadFieldProps): ReactElement {
  const { t } = useTranslation();
  const { audioFilePicker } = useServices();
  const {
    value: audioKey,
    error: fieldError,
    setValue,
  } = useFormField<string | null | undefined>(name);
  const { uploadFile, progress } = useMediaUpload('audio');
  const [failure, setFailure] = useState<UploadFailure | null>(null);
  const retryFile = failure?.retryFile;
  const isUploadingRef = useRef(false);
  // A save during an upload would store the previous clip and lose the picked one.
  const [, { error: pendingUploadError }] = useField({
    name,
    validate: () => (isUploadingRef.current ? t('learning.audio.waitForUpload') : undefined),
  });

  async function uploadClip(file: LocalFile): Promise<void> {
    setFailure(null);
    isUploadingRef.current = true;
    try {
      const uploadedKey = await uploadFile(file).finally(() => {
        isUploadingRef.current = false;
      });
      setValue(uploadedKey);
    } catch (error) {
      setFailure({ error, retryFile: isTransientError(error) ? file : null });
    }
  }

  async function pickClip(): Promise<void> {
    try {
      const file = await audioFilePicker.pickAudioFile();
      if (file) await uploadClip(file);
    } catch (error) {
      setFailure({ error, retryFile: null });
    }
  }

  return (
    <FieldFrame
      hint={t('learning.audio.uploadHint')}
      {...frameProps}
      error={failure ? getErrorMessage(failure.error) : (pendingUploadError ?? fieldError)}
    >
      {!!audioKey && <AudioControls audioKey={audioKey} />}
      {progress !== null && (
        <ProgressBar progress={progress} accessibilityLabel={t('learning.audio.uploading')} />
      )}
      {retryFile && (
        <Button
          icon="refresh"
          label={t('learning.audio.resend')}
          onPress={() => uploadClip(retryFile)}
        />
      )}
      <Row wrap>
        <Button
          flex
          variant="tonal"
          icon="tray-arrow-up"
          label={t(audioKey ? 'learning.audio.replace' : 'learning.audio.upload')}
          isLoading={progress !== null}
          onPress={pickClip}
        />
        {!!audioKey && frameProps.isOptional && (
          <Button variant="secondary" label={t('common.remove')} onPress={() => setValue('')} />
        )}
      </Row>
    </FieldFrame>
  );
}
