import {
  breaks,
  changesNothing,
  correctionInputSchema,
  diffTexts,
  type CorrectionInput,
  type DiffPart,
} from '@sle/core';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { queueCorrection, type CorrectionTarget } from '../../lib/corrections/outbox';
import { useSession } from '../account';
import { useDiscardGuard } from '../discard-guard';
import { useSchemaForm } from '../forms';

type Fields = Pick<CorrectionInput, 'corrected' | 'note'>;

interface CorrectionForm {
  control: Control<Fields, unknown, Fields>;
  /** Undefined while nothing is changed. */
  diff: DiffPart[] | undefined;
  post: () => void;
  posting: boolean;
  /** The device could not store the correction. */
  notStored: boolean;
}

/** Posting queues the correction and leaves the screen, so it works without a network. */
export function useCorrectionForm(target: CorrectionTarget): CorrectionForm {
  const session = useSession();
  const { original } = target;
  const schema = correctionInputSchema
    .pick({ corrected: true, note: true })
    .refine(({ corrected }) => !changesNothing(original, corrected), breaks('unchanged', ['corrected']));
  const { control, handleSubmit, formState } = useSchemaForm(schema, { corrected: original, note: '' });
  const leave = useDiscardGuard(formState.isDirty);
  const queue = useMutation({
    mutationFn: (fields: Fields) => queueCorrection(session, target, fields),
    onSuccess: leave,
  });

  const typed = useDeferredValue(useWatch({ control, name: 'corrected' }));
  const diff = useMemo(
    () => (changesNothing(original, typed) ? undefined : diffTexts(original, typed.trim())),
    [original, typed],
  );

  return {
    control,
    diff,
    post: () => void handleSubmit((fields) => queue.mutate(fields))(),
    posting: formState.isSubmitting || queue.isPending || queue.isSuccess,
    notStored: queue.isError,
  };
}
