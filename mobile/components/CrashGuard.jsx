import { Component } from "react";
import { restart } from "../utils/restart";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { Empty } from "./States";

/** Keeps a screen that cannot be drawn, or whose code cannot be fetched, from blanking the whole app. */
export class CrashGuard extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <Screen scrolls>
                <Empty
                    icon="alert-circle-outline"
                    title="This screen could not open"
                    message="Check your connection."
                >
                    <Button label="Start again" onPress={restart} />
                </Empty>
            </Screen>
        );
    }
}
