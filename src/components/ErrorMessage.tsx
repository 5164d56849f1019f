import type { ReactElement } from 'react';
import { Caption } from './Typography';
import useAnnouncement from './useAnnouncement';

export default function ErrorMessage({ children }: { children: string }): ReactElement {
    useAnnouncement(children);
    return <Caption $colour="danger" role="alert">{children}</Caption>;
}
