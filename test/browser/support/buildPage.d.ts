export default function buildPage(): Promise<void>;
