export { CameraScreen as default } from "@/pages/camera/screens/CameraScreen";
