import { registerRootComponent } from "expo";
import App from "./app/App";
import "./app/globals.css";

registerRootComponent(App);
