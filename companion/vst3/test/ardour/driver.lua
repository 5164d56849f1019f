-- Runs in ardour7-lua. Each line of standard input is an expression, and its value is printed after "reply: ".

function create_mix(directory, master_channel_count)
    ARDOUR.config():set_output_auto_connect(ARDOUR.AutoConnectOption.ManualConnect)
    create_session(directory, "mix", 48000)
    local config = Session:cfg()
    config:set_timecode_format(Timecode.TimecodeFormat.TC25)
    -- Fades would change the samples at each start, stop and region boundary.
    config:set_use_region_fades(false)
    config:set_use_transport_fades(false)
    config:set_use_monitor_fades(false)

    local master = Session:master_out()
    for _ = master:n_inputs():n_audio() + 1, master_channel_count do
        master:input():add_port("", nil, ARDOUR.DataType("audio"))
    end
end

-- Channel n of the track feeds channel n of the master, with no panner.
function add_track(name, channel_count)
    local order = ARDOUR.PresentationInfo.max_order
    local track = Session:new_audio_track(channel_count, channel_count, nil, 1, name, order, ARDOUR.TrackMode.Normal, false):front()
    track:set_strict_io(true)
    track:panner_shell():set_bypassed(true)
    for channel = 0, channel_count - 1 do
        track:output():audio(channel):connect(Session:master_out():input():audio(channel):name())
    end
end

function save_and_close()
    Session:save_state("", false, false, false, false, false)
    close_session()
end

function insert_plugin(track_name)
    local plugin = ARDOUR.LuaAPI.new_plugin(Session, "Cupola Send", ARDOUR.PluginType.VST3, "")
    assert(not plugin:isnil(), "Ardour did not find the plug-in.")
    local last_index = -1
    assert(Session:route_by_name(track_name):add_processor_by_index(plugin, last_index, nil, true) == 0)
end

local function find_parameter(track_name, title)
    local insert = Session:route_by_name(track_name):nth_plugin(0)
    local plugin = insert:to_insert():plugin(0)
    for index = 0, plugin:parameter_count() - 1 do
        if plugin:parameter_label(index) == title then
            return insert, index
        end
    end
    error("Ardour lists no parameter with the title " .. title .. ".")
end

function get_parameter(track_name, title)
    return (ARDOUR.LuaAPI.get_processor_param(find_parameter(track_name, title)))
end

function set_parameter(track_name, title, plain_value)
    local insert, index = find_parameter(track_name, title)
    assert(ARDOUR.LuaAPI.set_processor_param(insert, index, plain_value))
end

function set_colour(track_name, rgba)
    Session:route_by_name(track_name):presentation_info_ptr():set_color(rgba)
end

function set_region_gain(track_name, gain)
    for region in Session:route_by_name(track_name):to_track():playlist():region_list():iter() do
        region:to_audioregion():set_scale_amplitude(gain)
    end
end

function request_locate(position)
    Session:request_locate(position, true, ARDOUR.LocateTransportDisposition.MustStop, ARDOUR.TransportRequestSource.TRS_UI)
end

function request_roll()
    Session:request_roll(ARDOUR.TransportRequestSource.TRS_UI)
end

function request_stop()
    Session:request_stop(false, false, ARDOUR.TransportRequestSource.TRS_UI)
end

for line in io.lines() do
    local value = assert(load("return " .. line))()
    -- A Lua reference would keep a closed session's plug-ins alive.
    collectgarbage()
    io.write("\nreply: " .. tostring(value) .. "\n")
    io.flush()
end
