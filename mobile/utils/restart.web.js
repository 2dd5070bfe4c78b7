export const restart = () => window.location.assign("/");
