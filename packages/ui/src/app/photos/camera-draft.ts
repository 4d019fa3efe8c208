// The system may kill the app at any time, most often while the camera is in front. A form with
// photos is therefore kept as it is filled in, and the next start reopens it.
import { CommonActions, useRoute } from '@react-navigation/native';
import type { AnyFormApi } from '@tanstack/react-form';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useNav } from '../../navigation/route';
import { useClient } from '../client-context';

const KEY = 'form';

interface Draft {
  v: 1;
  /** The form's fact id, by which the client drops the draft once that fact is saved. */
  id: unknown;
  route: { name: string; params?: object };
  values: Record<string, unknown>;
  /** The field that the camera was last opened for. */
  field?: string;
  /** A draft that its screen did not take up is not offered a second time. */
  offered?: true;
}

function addPhoto(form: AnyFormApi, field: string, id: string | null) {
  if (id) form.setFieldValue(field, (held: unknown) => (Array.isArray(held) ? [...held, id] : id));
}

function draftOf({ name, params }: Draft['route'], { state: { values } }: AnyFormApi): Draft {
  return { v: 1, id: values.id, route: { name, params }, values };
}

export function useTakePhoto(form: AnyFormApi, field: string): () => Promise<void> {
  const { drafts, photos } = useClient();
  const route = useRoute();
  return async () => {
    drafts.set(KEY, { ...draftOf(route, form), field });
    addPhoto(form, field, await photos.take(KEY));
  };
}

/** The form's values must hold its fact id as `id`. */
export function useCameraDraft(form: AnyFormApi): void {
  const { drafts, photos } = useClient();
  const { name, params } = useRoute();
  useEffect(() => {
    const draft = drafts.get<Draft>(KEY);
    let savedValues: unknown = form.state.values;
    const subscription = form.store.subscribe(() => {
      if (!form.state.isDirty || form.state.values === savedValues) return;
      savedValues = form.state.values;
      drafts.set(KEY, draftOf({ name, params }, form));
    });
    if (draft?.v === 1 && draft.route.name === name && sameParams(draft.route.params, params)) {
      const { values, field = '' } = draft;
      for (const [key, value] of Object.entries(values)) form.setFieldValue(key, value);
      void photos
        .recover(field && KEY)
        .catch(() => null)
        .then((id) => addPhoto(form, field, id));
    }
    return () => {
      subscription.unsubscribe();
      // Android also unmounts the form when it destroys a background activity to free memory.
      const isActivityDestroyed =
        Platform.OS === 'android' && AppState.currentState === 'background';
      if (!isActivityDestroyed) drafts.clear(KEY);
    };
  }, [drafts, photos, form, name, params]);
}

/** Parameters that are undefined do not survive storage. */
const sameParams = (kept: object = {}, params: object = {}) =>
  shallow(kept, JSON.parse(JSON.stringify(params)));

export function useReopenCameraDraft(): void {
  const { drafts } = useClient();
  const nav = useNav();
  useEffect(() => {
    const draft = drafts.get<Draft>(KEY);
    if (draft?.v !== 1 || draft.offered) return;
    drafts.set(KEY, { ...draft, offered: true });
    nav.dispatch(CommonActions.navigate(draft.route.name, draft.route.params));
  }, [drafts, nav]);
}
