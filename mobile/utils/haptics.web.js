export const haptics = { tap() {}, success() {}, failure() {} };
