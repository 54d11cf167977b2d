import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { MAX_QUERY_LENGTH } from '@/constants/tools';
import { getFailureCode } from '@/services/api/failure';
import type { ToolOperation, ToolRequest } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { settingsQuery } from '@/state/queries';
import { createEstimateQuery, startToolRun } from '@/state/tools/queries';
import { selectToolInput, selectToolOptions, toolActions, type ToolInput, type ToolOptions } from '@/state/tools/slice';
import { countCharacters } from '@/utils/text';

import { openResult } from '../library/navigation';
import { useAccount } from '../use-account';
import { useDebouncedValue } from '../use-debounced-value';
import { useShowFailure } from '../use-failure';
import { isModelLocked, useModels } from '../use-models';
import { useIsOnline } from '../use-online';
import { useCheckAccess } from '../use-paywall';
import { useAppDispatch, useAppSelector, useAppStore } from '../use-store';

const ESTIMATE_DELAY_MS = 400;

export type InputProblem = 'tooLong' | 'expired';

/** The options, price and Run action of `operation`. Each operation remembers its own options. */
export function useToolForm(operation: ToolOperation) {
  const store = useAppStore();
  const checkAccess = useCheckAccess();
  const isOnline = useIsOnline();
  const input = useAppSelector(selectToolInput);
  const options = useAppSelector((state) => selectToolOptions(state, operation));
  const model = useToolModel(options.modelId);
  const { startRun, isStarting } = useStartRun();

  const schema = useOptionsSchema(operation);
  const { control, handleSubmit, reset, subscribe } = useForm<ToolOptions>({
    defaultValues: options,
    resolver: standardSchemaResolver(schema),
  });
  useEffect(() => {
    reset(selectToolOptions(store.getState(), operation));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => store.dispatch(toolActions.optionsChanged({ operation, options: values })),
    });
  }, [reset, subscribe, store, operation]);

  const hasInput = input.text.trim() !== '';
  const request = hasInput && model ? buildRequest(operation, input, { ...options, modelId: model.id }) : undefined;
  const pricedInput = useDebouncedValue(input, ESTIMATE_DELAY_MS);
  const pricedQuery = useDebouncedValue(options.query, ESTIMATE_DELAY_MS);
  const pricedRequest =
    hasInput && model && pricedInput.text.trim() !== ''
      ? buildRequest(operation, pricedInput, { ...options, modelId: model.id, query: pricedQuery })
      : undefined;
  const estimate = useQuery({
    ...createEstimateQuery(pricedRequest, pricedInput.document?.scannedPages.length),
    placeholderData: keepPreviousData,
  });
  const price = pricedRequest && estimate.data?.credits;
  const problem = findInputProblem(estimate.error);
  // Run waits for the price of exactly this input, unless the server could not give one.
  const isPriced = pricedInput === input && !estimate.isPlaceholderData && !estimate.isPending;

  return {
    control,
    model,
    price,
    problem: hasInput ? problem : undefined,
    isStarting,
    canRun: isOnline && !!request && isPriced && !problem,
    submitForm: handleSubmit(() => {
      Keyboard.dismiss();
      if (request && model && checkAccess([model], price ?? 0)) startRun(request);
    }),
  };
}

function useOptionsSchema(operation: ToolOperation) {
  const { t } = useTranslation();
  return z.object({
    style: z.string(),
    ageLevel: z.number(),
    wordLimit: z.number(),
    modelId: z.string(),
    targetLanguage: z
      .string()
      .refine((value) => operation !== 'translate' || value !== '', t('tools.options.languageRequired')),
    query: z
      .string()
      .refine((value) => operation !== 'find' || value.trim() !== '', t('tools.options.queryRequired'))
      .refine((value) => countCharacters(value) <= MAX_QUERY_LENGTH, t('common.tooLong', { limit: MAX_QUERY_LENGTH })),
  });
}

/** Returns the chosen model, or else the user's default, or else the first that the plan allows. */
function useToolModel(modelId: string) {
  const user = useAccount();
  const defaultModelId = useQuery(settingsQuery).data?.defaultModelId;
  const models = useModels('chat').filter((model) => !isModelLocked(model, user));
  return models.find(({ id }) => id === modelId) ?? models.find(({ id }) => id === defaultModelId) ?? models[0];
}

interface Attempt {
  id: string;
  request: ToolRequest;
}

function useStartRun() {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  // An attempt without an answer may have reached the server. Reusing its id cannot charge twice.
  const unansweredRef = useRef<Attempt>(undefined);
  const start = useMutation({
    mutationFn: ({ id, request }: Attempt) => startToolRun(queryClient, { ...request, id }),
    onSuccess(_, { id }) {
      unansweredRef.current = undefined;
      dispatch(toolActions.runStarted(id));
      openResult(id);
    },
    onError: showFailure,
  });

  function startRun(request: ToolRequest) {
    playHaptic('impact');
    const previous = unansweredRef.current;
    const isRetry = previous && JSON.stringify(previous.request) === JSON.stringify(request);
    const attempt = isRetry ? previous : { id: randomUUID(), request };
    unansweredRef.current = attempt;
    start.mutate(attempt);
  }

  return { startRun, isStarting: start.isPending };
}

function buildRequest(operation: ToolOperation, { text, document }: ToolInput, options: ToolOptions): ToolRequest {
  const source =
    document && !document.isEdited
      ? { documentId: document.id }
      : { inputText: text, sourceFileName: document?.fileName };
  return {
    operation,
    ...source,
    modelId: options.modelId,
    style: options.style || undefined,
    ageLevel: options.ageLevel || undefined,
    wordLimit: options.wordLimit || undefined,
    targetLanguage: options.targetLanguage || undefined,
    query: options.query.trim() || undefined,
  };
}

function findInputProblem(error: unknown): InputProblem | undefined {
  const code = getFailureCode(error);
  if (code === 'character_limit_exceeded' || code === 'payload_too_large') return 'tooLong';
  return code === 'not_found' ? 'expired' : undefined;
}
