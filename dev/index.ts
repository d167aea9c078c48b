import "@expo/metro-runtime";
import "./browser/globals";
import "./browser/covered-screens.css";
import "./browser/phone-defaults.css";
import "./browser/styles.css";
import { mountApp } from "./browser/mount-app";
import { mountPanel } from "./browser/panel/mount-panel";

const PANEL_MIN_WINDOW_WIDTH = 960;

// The panel embeds the app in an iframe, so the app's window has a phone's dimensions.
const showsPanel = location.pathname === "/" && innerWidth >= PANEL_MIN_WINDOW_WIDTH;
void (showsPanel ? mountPanel() : mountApp());
