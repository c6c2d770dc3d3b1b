/** The props that the single-choice controls share. */
export interface ChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
