import { useEffect, useState } from "react";

let screens;

export const loadScreens = async () => (screens = await import("./laterScreens"));

/** The screen of this name in `laterScreens.js`. Not React.lazy, which holds a screen back for 300 ms. */
export const lazyScreen = (name) =>
    function LazyScreen(props) {
        const [{ loaded, error }, setOutcome] = useState({ loaded: screens });
        useEffect(() => {
            if (loaded) return;
            loadScreens().then(
                (all) => setOutcome({ loaded: all }),
                (failure) => setOutcome({ error: failure }),
            );
        }, [loaded]);
        if (error) throw error;
        const Screen = loaded?.[name];
        return Screen ? <Screen {...props} /> : null;
    };
