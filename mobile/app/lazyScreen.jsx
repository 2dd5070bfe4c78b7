import { lazy, useState } from "react";

/** A screen whose code the web fetches later. Once `preload` has finished, it shows with no pause. */
export function lazyScreen(load) {
    let Loaded;
    const preload = async () => {
        const module = await load();
        Loaded = module.default;
        return module;
    };
    const Loading = lazy(preload);

    function LazyScreen(props) {
        const [Component] = useState(() => Loaded ?? Loading);
        return <Component {...props} />;
    }
    return Object.assign(LazyScreen, { preload });
}
