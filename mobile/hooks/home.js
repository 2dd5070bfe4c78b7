import { homeReply } from "../../contract/home";
import { useResource } from "./resource";

export const useHome = () => useResource("/home", homeReply);
