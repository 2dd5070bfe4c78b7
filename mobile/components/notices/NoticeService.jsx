/** No props. Mounted once, inside the navigation container, while signed in. */
export function NoticeService() {
    return null;
}
