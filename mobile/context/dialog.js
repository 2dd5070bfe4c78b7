import { create } from "zustand";

/** `hosts` lists the places that can show a question, the topmost last. */
export const useDialog = create(() => ({ question: null, hosts: [] }));

/** Answers an open question with no. Returns whether there was one. */
export function dismissQuestion() {
    const { question } = useDialog.getState();
    question?.settle(false);
    return Boolean(question);
}

/**
 * Asks `{ title, message, confirmLabel, cancelLabel?, icon?, tone? }` and resolves to whether it was confirmed.
 * A `cancelLabel` of null leaves one button, for an explanation.
 */
export const confirm = (question) =>
    new Promise((resolve) => {
        dismissQuestion();
        const settle = (isConfirmed) => {
            useDialog.setState({ question: null });
            resolve(isConfirmed);
        };
        useDialog.setState({ question: { ...question, settle } });
    });
