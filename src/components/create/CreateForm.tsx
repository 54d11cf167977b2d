import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { PhotoSourceSheet } from '@/components/common/PhotoSourceSheet';
import type { MediaKind } from '@/constants/media';
import { useCreateForm } from '@/hooks/create/use-create-form';
import { usePhotoUpload, useSampleUpload } from '@/hooks/create/use-input-upload';
import { useIsOnline } from '@/hooks/use-online';
import type { ModelInfo } from '@/services/api/generated';
import { findNearestSize } from '@/utils/media';

import { SamplePreview, SourcePhoto } from './InputPreview';
import { ModelCards } from './ModelCards';
import { AudioDurationField, SizeField, VideoDurationField } from './OptionFields';
import { PromptField } from './PromptField';
import { SampleButton } from './SampleButton';

export function CreateForm({ kind, models }: { kind: MediaKind; models: [ModelInfo, ...ModelInfo[]] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useCreateForm(kind, models);
  const { control, input, model, setInput, setValue } = form;
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const sampleUpload = useSampleUpload(setInput);
  const photoUpload = usePhotoUpload((photo) => {
    setInput(photo);
    setValue('size', findNearestSize(photo));
  });
  const jobType = kind === 'image' && input ? 'image_edit' : kind;

  function renderInput() {
    if (!input) return undefined;
    const removeInput = () => setInput(undefined);
    return kind === 'image' ? (
      <SourcePhoto photo={input} onRemove={removeInput} />
    ) : (
      <SamplePreview key={input.id} sample={input} maxSeconds={model.maxSampleSeconds} onRemove={removeInput} />
    );
  }

  function renderAttachButton() {
    if (input) return undefined;
    if (kind === 'music') return <SampleButton upload={sampleUpload} isDisabled={!isOnline} />;
    if (kind !== 'image') return undefined;
    return (
      <Button
        isCompact
        variant="outlined"
        icon="image-plus-outline"
        label={t('create.photo.add')}
        isLoading={photoUpload.isUploading}
        isDisabled={!isOnline}
        onPress={() => setIsPhotoSheetOpen(true)}
      />
    );
  }

  return (
    <>
      <PromptField
        control={control}
        jobType={jobType}
        maxLength={form.maxPromptLength}
        preview={renderInput()}
        action={renderAttachButton()}
      />
      {(kind === 'image' || models.length > 1) && (
        <ModelCards control={control} models={models} selectedModelId={model.id} />
      )}
      {kind === 'image' && <SizeField control={control} />}
      {kind === 'video' && <VideoDurationField control={control} />}
      {(kind === 'music' || kind === 'sfx') && <AudioDurationField control={control} kind={kind} />}
      <Button
        icon="creation"
        label={t(jobType === 'image_edit' ? 'create.submitEdit' : 'create.submit', {
          cost: t('common.credits', { count: form.cost }),
        })}
        isLoading={form.isSubmitting}
        isDisabled={form.isPromptEmpty || !isOnline || photoUpload.isUploading || sampleUpload.isUploading}
        onPress={form.submitForm}
      />
      {isPhotoSheetOpen && (
        <PhotoSourceSheet onSelect={photoUpload.pickPhoto} onClose={() => setIsPhotoSheetOpen(false)} />
      )}
    </>
  );
}
