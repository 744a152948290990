export type Unsubscribe = () => void;

export type ById<Value> = Readonly<Record<string, Value>>;
