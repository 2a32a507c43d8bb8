import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TimelineList } from '@/components/feed/TimelineList';
import { BackButton } from '@/components/ui/BackButton';
import { Divider } from '@/components/ui/Divider';
import { Header } from '@/components/ui/Header';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

import { COVER_ASPECT_RATIO } from './ProfileCover';
import { ProfileHeader, type Profile } from './ProfileHeader';

const BAR_HEIGHT = 52;

interface ProfileTimelineProps {
  profile: Profile;
  hasBackButton: boolean;
  barAction?: Pick<IconButtonProps, 'icon' | 'accessibilityLabel' | 'onPress'>;
  onRefresh: () => void;
  /** The actions under the bio. */
  children: ReactNode;
}

/** A profile above its posts. The top bar floats on the cover, and turns solid past it. */
export function ProfileTimeline(props: ProfileTimelineProps) {
  const { profile, hasBackButton, barAction, onRefresh, children } = props;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const coverHeight = useWindowDimensions().width / COVER_ASPECT_RATIO;
  const [isBarSolid, setIsBarSolid] = useState(false);
  const buttonVariant = isBarSolid ? 'plain' : 'onMedia';

  return (
    <View className="flex-1">
      {isFocused && !isBarSolid && <StatusBar style="light" />}
      <TimelineList
        userId={profile.id}
        header={<ProfileHeader profile={profile}>{children}</ProfileHeader>}
        // On the Profile tab, the tab bar covers the inset.
        bottomInset={hasBackButton ? insets.bottom : 0}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsBarSolid(nativeEvent.contentOffset.y > coverHeight - insets.top - BAR_HEIGHT)
        }
      />
      <View
        className={isBarSolid ? 'absolute inset-x-0 top-0 bg-surface' : 'absolute inset-x-0 top-0'}
        style={{ paddingTop: insets.top }}
      >
        <View className="px-2">
          <Header
            title={isBarSolid ? profile.displayName : undefined}
            left={hasBackButton && <BackButton variant={buttonVariant} />}
            right={barAction && <IconButton {...barAction} variant={buttonVariant} />}
          />
        </View>
        {isBarSolid && <Divider />}
      </View>
    </View>
  );
}
