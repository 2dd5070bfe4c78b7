import { useState } from "react";
import { TextInput, View } from "react-native";
import { useAnnouncement } from "../hooks/announcement";
import { useColors } from "../hooks/colors";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

export const fieldBox = ({ error, isFocused }) =>
    `min-h-[50px] flex-row items-center rounded-2xl border bg-card ${
        error ? "border-danger" : isFocused ? "border-accent" : "border-line"
    }`;

export function FieldError({ message }) {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View role="alert" className="flex-row gap-1.5">
            <Icon name="alert-circle" size={18} tone="danger" />
            <Text variant="small" tone="danger" className="flex-1">
                {message}
            </Text>
        </View>
    );
}

/** A capital label over any control, with its error or hint. An `error` of true is worded elsewhere. */
export function Labelled({ label, error, hint, className = "", children }) {
    return (
        <View className={`gap-1.5 ${className}`}>
            {label && (
                <Text variant="label" tone="muted">
                    {label}
                </Text>
            )}
            {children}
            {error !== true && <FieldError message={error} />}
            {hint && !error && (
                <Text variant="small" tone="muted">
                    {hint}
                </Text>
            )}
        </View>
    );
}

/** A text field. `isSecret` hides it behind an eye, and `before` and `after` sit inside its box. */
export function Field({ label, error, hint, isSecret, before, after, className, onBlur, ...input }) {
    const colors = useColors();
    const [isFocused, setFocused] = useState(false);
    const [isRevealed, setRevealed] = useState(false);
    return (
        <Labelled label={label} error={error} hint={hint} className={className}>
            <View className={fieldBox({ error, isFocused })}>
                {before}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.muted}
                    secureTextEntry={isSecret && !isRevealed}
                    textAlignVertical={input.multiline ? "top" : "center"}
                    onFocus={() => setFocused(true)}
                    onBlur={() => {
                        setFocused(false);
                        onBlur?.();
                    }}
                    className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-ink web:outline-none ${input.multiline ? "min-h-24" : "min-h-12"}`}
                    {...input}
                />
                {isSecret && (
                    <Tap
                        label={isRevealed ? "Hide what is typed" : "Show what is typed"}
                        onPress={() => setRevealed(!isRevealed)}
                        className="size-12 items-center justify-center"
                    >
                        <Icon name={isRevealed ? "eye-off-outline" : "eye-outline"} />
                    </Tap>
                )}
                {after}
            </View>
        </Labelled>
    );
}

export function SearchField({ label, ...input }) {
    const glass = (
        <View className="pl-3.5">
            <Icon name="search" tone="accent" />
        </View>
    );
    return (
        <Field
            aria-label={label}
            placeholder={label}
            before={glass}
            autoCorrect={false}
            inputMode="search"
            {...input}
        />
    );
}

/** A field that opens a picker. */
export function PickerField({ label, value, placeholder, error, hint, icon, onPress, className }) {
    return (
        <Labelled label={label} error={error} hint={hint} className={className}>
            <Tap
                label={`${label}: ${value || placeholder}`}
                onPress={onPress}
                className={`gap-2 px-3.5 py-2 ${fieldBox({ error })}`}
            >
                <Text tone={value ? "ink" : "muted"} className="flex-1">
                    {value || placeholder}
                </Text>
                {icon && <Icon name={icon} />}
            </Tap>
        </Labelled>
    );
}
