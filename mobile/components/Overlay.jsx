import { Modal, Pressable, View } from "react-native";
import { useIsMotionReduced } from "../hooks/motion";

/** The dimmed ground under a sheet or a dialog. A tap on it, Escape or Android's Back closes it. */
export function Overlay({ label, onClose, className, children }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={useIsMotionReduced() ? "none" : "fade"}
            aria-label={label}
            onRequestClose={onClose}
        >
            <View className={`flex-1 bg-black/60 ${className}`}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
                {children}
            </View>
        </Modal>
    );
}
