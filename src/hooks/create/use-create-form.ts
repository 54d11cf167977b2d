import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { MAX_PROMPT_LENGTH } from '@/constants/limits';
import type { MediaKind } from '@/constants/media';
import { getFailureCode } from '@/services/api/failure';
import type { ModelInfo } from '@/services/api/generated';
import { zJobParams } from '@/services/api/generated/zod.gen';
import { playHaptic } from '@/services/haptics';
import { submitJob, type JobOrder } from '@/state/create/jobs';
import { creationActions, type CreateFormValues, type DraftInput } from '@/state/create/slice';
import { calculateJobCost } from '@/utils/media';
import { countCharacters } from '@/utils/text';

import { useAccount } from '../use-account';
import { useShowFailure } from '../use-failure';
import { useFeedback } from '../use-feedback';
import { isModelLocked } from '../use-models';
import { useCheckAccess } from '../use-paywall';
import { useAppDispatch, useAppSelector, useAppStore } from '../use-store';

const DOUBLE_TAP_MS = 700;

const valuesSchema = zJobParams.extend({ prompt: z.string(), modelId: z.string().optional() });

function getMaxPromptLength(model: ModelInfo): number {
  return model.maxPromptLength ?? MAX_PROMPT_LENGTH;
}

/** The server can accept a job between the two taps of a double tap, and the prompt stays in the form. */
function isDoubleTap(lastSubmission: { isSuccess: boolean; submittedAt: number }): boolean {
  return lastSubmission.isSuccess && Date.now() - lastSubmission.submittedAt < DOUBLE_TAP_MS;
}

/** The form of one kind of media, which saves its draft on every change. */
export function useCreateForm(kind: MediaKind, models: [ModelInfo, ...ModelInfo[]]) {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const user = useAccount();
  const checkAccess = useCheckAccess();
  const showFailure = useShowFailure();
  const { showSnackbar } = useFeedback();
  const input = useAppSelector((state) => state.creation.drafts[kind].input);

  const findModel = (modelId?: string) =>
    models.find(({ id }) => id === modelId) ?? models.find((other) => !isModelLocked(other, user)) ?? models[0];
  const formSchema = valuesSchema.refine(
    (values) => countCharacters(values.prompt) <= getMaxPromptLength(findModel(values.modelId)),
    { path: ['prompt'] },
  );

  const { control, handleSubmit, setValue, subscribe } = useForm<CreateFormValues>({
    defaultValues: store.getState().creation.drafts[kind].values,
    resolver: standardSchemaResolver(formSchema),
    mode: 'onChange',
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it is given, and the form changes its own object.
        callback: ({ values }) => dispatch(creationActions.valuesChanged({ kind, values: { ...values } })),
      }),
    [subscribe, dispatch, kind],
  );

  const [prompt, modelId, durationSeconds] = useWatch({ control, name: ['prompt', 'modelId', 'durationSeconds'] });
  const model = findModel(modelId);
  const cost = calculateJobCost(model, durationSeconds);

  function setInput(newInput?: DraftInput) {
    dispatch(creationActions.inputChanged({ kind, input: newInput }));
  }

  const submission = useMutation({
    mutationFn: (order: JobOrder) => dispatch(submitJob(order)),
    onSuccess() {
      playHaptic('impact');
      // On a small screen, the job's card is below the visible area.
      showSnackbar({ message: t('create.started') });
    },
    onError(error) {
      const code = getFailureCode(error);
      if (code === 'rate_limited') return showSnackbar({ message: t('create.tooManyJobs') });
      if (code !== 'not_found') return showFailure(error);
      setInput(undefined);
      showSnackbar({ message: t('create.inputExpired') });
    },
  });

  function submitValues({ size }: CreateFormValues) {
    if (isDoubleTap(submission)) return;
    Keyboard.dismiss();
    if (!checkAccess([model], cost)) return;
    const type = kind === 'image' && input ? 'image_edit' : kind;
    submission.mutate({ type, modelId: model.id, prompt, params: { size, durationSeconds }, uploadId: input?.id });
  }

  return {
    control,
    setValue,
    model,
    maxPromptLength: getMaxPromptLength(model),
    cost,
    input,
    setInput,
    isPromptEmpty: prompt.trim() === '',
    isSubmitting: submission.isPending,
    submitForm: () => void handleSubmit(submitValues)(),
  };
}
