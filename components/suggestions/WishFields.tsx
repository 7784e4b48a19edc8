import type { ReactNode } from "react";

import Field from "@/components/Field";
import type { FormField, SuggestionForm } from "@/lib/suggestion-form";
import { suggestionsText } from "@/locales/en/suggestions";

import CountStepper from "./CountStepper";

interface WishFieldsProps {
  form: SuggestionForm;
  faults: FormField[];
  onChange: (change: Partial<SuggestionForm>) => void;
}

export default function WishFields({ form, faults, onChange }: WishFieldsProps): ReactNode {
  const errorOf = (field: FormField): string | undefined =>
    faults.includes(field) ? suggestionsText.problems[field] : undefined;

  // Return only closes the keyboard: Generate alone sends anything.
  return (
    <>
      <Field
        label={suggestionsText.topic}
        placeholder={suggestionsText.topicPlaceholder}
        enterKeyHint="done"
        value={form.topic}
        error={errorOf("topic")}
        onChangeText={(topic) => onChange({ topic })}
      />
      <Field
        label={suggestionsText.hints}
        placeholder={suggestionsText.hintsPlaceholder}
        enterKeyHint="done"
        autoCapitalize="none"
        value={form.hints}
        error={errorOf("hints")}
        onChangeText={(hints) => onChange({ hints })}
      />
      <CountStepper
        value={form.count}
        error={errorOf("count")}
        onChange={(count) => onChange({ count })}
      />
    </>
  );
}
