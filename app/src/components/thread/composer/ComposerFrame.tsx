import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '../../common/Gradient';

interface ComposerFrameProps {
  isNote: boolean;
  isBlocked: boolean;
  children: ReactNode;
}

/** A note's frame is amber, so that it cannot be taken for a reply. */
export function ComposerFrame({ isNote, isBlocked, children }: ComposerFrameProps): ReactElement {
  const plain = isBlocked ? 'bg-page' : 'bg-white';
  return (
    <View className={`rounded-2xl p-0.5 ${isNote ? 'bg-star' : 'bg-line'}`}>
      {!isNote && !isBlocked && (
        <Gradient kind="signature" className="absolute inset-0 rounded-2xl" />
      )}
      <View className={`rounded-[14px] ${isNote ? 'bg-note' : plain}`}>{children}</View>
    </View>
  );
}
