import { useState } from 'react';
import { useForm } from './useForm.js';

/** A `useForm` that calls the server. A failure that belongs to no field stays on screen as `requestError`. */
export function useOnlineForm({ onSubmit, ...formOptions }) {
  const [requestError, setRequestError] = useState(null);

  async function handleSubmit(values) {
    setRequestError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!error.code || error.field in formOptions.schemas) throw error;
      setRequestError(error);
    }
  }

  return { ...useForm({ ...formOptions, onSubmit: handleSubmit }), requestError };
}
