// Before the router, so that fonts, the session and Home's first page load while it sets itself up.
import "./src/begin";
import "expo-router/entry";
