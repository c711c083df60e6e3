import { BuilderLoader } from "../../tools/components/builder-loader";
import { selectBuilderInput } from "../../tools/domain/builder-input";
import { ProtocolBuilder } from "../components/protocol-builder";

interface ProtocolEditScreenProps {
  readonly protocolId?: string;
  /** The protocol that a new one starts as a copy of. */
  readonly copyOfId?: string;
}

export function ProtocolEditScreen({ protocolId, copyOfId }: ProtocolEditScreenProps) {
  return (
    <BuilderLoader tool="protocol">
      {({ protocols, surveys }) => {
        const input = selectBuilderInput(protocols, protocolId, copyOfId);
        return input && <ProtocolBuilder protocolId={protocolId} surveys={surveys} {...input} />;
      }}
    </BuilderLoader>
  );
}
