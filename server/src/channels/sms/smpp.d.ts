declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Socket } from 'node:net';

  export interface PduFields {
    command_status?: number;
    sequence_number?: number;
    system_id?: string;
    password?: string;
    system_type?: string;
    interface_version?: number;
    source_addr?: string;
    source_addr_ton?: number;
    source_addr_npi?: number;
    destination_addr?: string;
    dest_addr_ton?: number;
    dest_addr_npi?: number;
    esm_class?: number;
    registered_delivery?: number;
    data_coding?: number;
    short_message?: Buffer;
    message_payload?: Buffer;
    message_id?: string;
    receipted_message_id?: string;
    message_state?: number;
    sar_msg_ref_num?: number;
    sar_total_segments?: number;
    sar_segment_seqnum?: number;
  }

  export interface Pdu extends PduFields {
    command: string;
    command_status: number;
    sequence_number: number;
    isResponse(): boolean;
    response(fields?: PduFields): Pdu;
  }

  export interface Session extends EventEmitter {
    send(pdu: Pdu, onAnswer?: (answer: Pdu) => void): boolean;
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu;
    Session: new (options: { socket: Socket }) => Session;
    filters: { message: { decode(bytes: Buffer): unknown } };
    gsmCoder: {
      encode(text: string, languageTable: number): Buffer;
      decode(bytes: Buffer, languageTable: number): string;
    };
  };
  export default smpp;
}
