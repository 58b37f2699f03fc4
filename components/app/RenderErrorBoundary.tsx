import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';

interface BoundaryState {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  BoundaryState
> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="construct"
            tone="amber"
            title="This screen ran into a problem"
            message="Everything you saved is still in your journal."
          >
            <Button
              label="Back to my plants"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
